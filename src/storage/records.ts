import type { z } from 'zod';

/** Given the record with some id, if there is one: the record that should stand, if any. */
export type Revision<Item> = (current: Item | undefined) => Item | undefined;

const hasId = (entry: unknown, id: string): boolean =>
    (entry as { id?: unknown } | null)?.id === id;

export const withRecordFirst = <Entry>(list: readonly Entry[], id: string): Entry[] => [
    ...list.filter((entry) => hasId(entry, id)),
    ...list.filter((entry) => !hasId(entry, id)),
];

export const readableRecords = <Item>(list: unknown[], schema: z.ZodType<Item>): Item[] =>
    list.flatMap((record) => schema.safeParse(record).data ?? []);

/** Adds, replaces or removes one record. All others, readable or not, stay exactly as they are. */
export const reviseRecord = <Entry, Item extends { id: string }>(
    list: readonly Entry[],
    schema: z.ZodType<Item>,
    id: string,
    revise: Revision<Item>,
): (Entry | Item)[] => {
    const index = list.findIndex((entry) => hasId(entry, id) && schema.safeParse(entry).success);
    const revised = revise(index < 0 ? undefined : schema.parse(list[index]));
    const next: (Entry | Item)[] = [...list];
    next.splice(index < 0 ? list.length : index, 1, ...(revised ? [revised] : []));
    return next;
};
