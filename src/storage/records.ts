import { z } from 'zod';

/** An entry of a stored list as a record, or undefined if it breaks the rules. */
export type RecordReader<Item> = (entry: unknown) => Item | undefined;

/** Given the record with some id, if there is one: the record that should stand, if any. */
export type Revision<Item> = (current: Item | undefined) => Item | undefined;

const hasId = (entry: unknown, id: string): boolean =>
    (entry as { id?: unknown } | null)?.id === id;

/** Compiles the schema at its first use, so that checking thousands of records stays cheap. */
export const readerFor = <Item>(schema: z.ZodType<Item>): RecordReader<Item> => {
    let compiled: z.ZodType<Item> | undefined;
    return (entry) => (compiled ??= z.compile(schema)).safeParse(entry).data;
};

export const readableRecords = <Item>(list: unknown[], read: RecordReader<Item>): Item[] =>
    list.map(read).filter((record) => record !== undefined);

/** The readable entries of `offered`, as they are and one for each id, that `list` has no record of. */
export const lackingFrom = (
    list: unknown[],
    read: RecordReader<{ id: string }>,
    offered: unknown[],
): unknown[] => {
    const ids = new Set(readableRecords(list, read).map(({ id }) => id));
    return offered.filter((entry) => {
        const id = read(entry)?.id;
        return id !== undefined && !ids.has(id) && ids.add(id);
    });
};

/** The record with this id. No other entry is checked, so the schema is not worth compiling. */
export const findRecord = <Item>(
    list: readonly unknown[],
    schema: z.ZodType<Item>,
    id: string,
): Item | undefined =>
    readableRecords(
        list.filter((entry) => hasId(entry, id)),
        (entry) => schema.safeParse(entry).data,
    )[0];

export const withRecordFirst = <Entry>(list: readonly Entry[], id: string): Entry[] => [
    ...list.filter((entry) => hasId(entry, id)),
    ...list.filter((entry) => !hasId(entry, id)),
];

/**
 * Adds, changes or removes one record. A changed record keeps the fields that the schema does not
 * know, and all other entries, readable or not, stay exactly as they are.
 */
export const reviseRecord = <Entry, Item extends { id: string }>(
    list: readonly Entry[],
    read: RecordReader<Item>,
    id: string,
    revise: Revision<Item>,
): (Entry | Item)[] => {
    const index = list.findIndex((entry) => hasId(entry, id) && read(entry));
    const revised = revise(index < 0 ? undefined : read(list[index]));
    const next: (Entry | Item)[] = [...list];
    const replacement = revised ? [{ ...list[index], ...revised }] : [];
    next.splice(index < 0 ? list.length : index, 1, ...replacement);
    return next;
};
