import Svg from 'react-native-svg';

/** Stands in for every imported `.svg` file, which Metro turns into a component. */
export default Svg;
