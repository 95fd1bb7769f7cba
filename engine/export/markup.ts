import XmlBuilder from 'fast-xml-builder';

import { CANVAS_COLOR } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import { multiplyTransforms, roundTransform } from '@/engine/geometry/transform';
import type { Transform } from '@/engine/geometry/types';

type Attributes = Record<string, string | number>;

type PathPaint = Pick<PathRecord, 'strokeColor' | 'fillColor' | 'strokeWidth' | 'opacity'>;

const builder = new XmlBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
});

/** Escapes the attribute values. `content` is markup. */
export const formatElement = (name: string, attributes: Attributes, content = ''): string => {
    const emptyElement = builder.build({ [name]: attributes });
    return content
        ? `${emptyElement.slice(0, -'/>'.length)}>\n${content}</${name}>\n`
        : `${emptyElement}\n`;
};

export const formatTitle = (text: string): string =>
    `${builder.build({ title: { '#text': text } })}\n`;

export const formatPath = (
    data: string,
    { strokeColor, fillColor, strokeWidth, opacity }: PathPaint,
): string => {
    const attributes: Attributes = { d: data, stroke: strokeColor, 'stroke-width': strokeWidth };
    if (opacity < 1) attributes['stroke-opacity'] = opacity;
    if (fillColor) attributes.fill = fillColor;
    if (fillColor && opacity < 1) attributes['fill-opacity'] = opacity;
    return formatElement('path', attributes);
};

/** `projection` maps canvas coordinates to those of the SVG. */
export const formatImage = (image: PathRecord, projection: Transform, href: string): string =>
    formatElement('image', {
        width: image.imageW ?? 0,
        height: image.imageH ?? 0,
        transform: `matrix(${roundTransform(multiplyTransforms(projection, image.transform)).join(' ')})`,
        preserveAspectRatio: 'none',
        ...(image.opacity < 1 && { opacity: image.opacity }),
        'xlink:href': href,
    });

export const formatBackground = (width: number, height: number): string =>
    formatElement('rect', { width, height, fill: CANVAS_COLOR });

export const formatSvg = (width: number, height: number, content: string): string =>
    formatElement(
        'svg',
        {
            xmlns: 'http://www.w3.org/2000/svg',
            'xmlns:xlink': 'http://www.w3.org/1999/xlink',
            width,
            height,
            viewBox: `0 0 ${width} ${height}`,
            fill: 'none',
            'stroke-linecap': 'round',
            'stroke-linejoin': 'round',
        },
        content,
    );
