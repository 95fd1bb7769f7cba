import type { FileStorage } from '@/sync/ports';

export type FakeFiles = FileStorage & {
    contents: Map<string, string>;
    /** Throws when the file does not exist. */
    readText(path: string): string;
};

export const createFakeFiles = (): FakeFiles => {
    const contents = new Map<string, string>();

    const readText = (path: string) => {
        const text = contents.get(path);
        if (text === undefined) throw new Error(`File ${path} does not exist`);
        return text;
    };

    const readBase64 = async (path: string) => Buffer.from(readText(path)).toString('base64');

    return {
        contents,
        readText,
        hasFile: async (path) => contents.has(path),
        writeText: async (path, text) => void contents.set(path, text),
        readBase64,
        readImagePreview: async (path) => `data:image/png;base64,${await readBase64(path)}`,
        copyFile: async (sourcePath, targetPath) =>
            void contents.set(targetPath, readText(sourcePath)),
        removePath: async (path) =>
            [...contents.keys()]
                .filter((filePath) => filePath === path || filePath.startsWith(`${path}/`))
                .forEach((filePath) => contents.delete(filePath)),
    };
};
