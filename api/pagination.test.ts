import { getAllItems, mergePages } from '@/api/pagination';

describe('getAllItems', () => {
    it('follows the cursor to the last page', async () => {
        const getPage = async (cursor?: string) =>
            cursor === 'second'
                ? { items: [3], nextCursor: null }
                : { items: [1, 2], nextCursor: 'second' };

        expect(await getAllItems(getPage)).toEqual([1, 2, 3]);
    });
});

describe('mergePages', () => {
    it('lists an item that occurs in two pages once', () => {
        const pages = [
            { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'second' },
            { items: [{ id: 'c' }, { id: 'a' }], nextCursor: null },
        ];

        expect(mergePages(pages)).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    });
});
