/** Bounds the size of one stored value, and so the bytes written for one change. */
const MAX_PAGE_LENGTH = 100;

type Identified = { id: string };

/** A list split into pages. Every function here returns an unchanged page as the same array. */
export type Pages<Item> = Item[][];

export function splitIntoPages<Item>(items: Item[]): Pages<Item> {
  const pageCount = Math.ceil(items.length / MAX_PAGE_LENGTH);
  return Array.from({ length: pageCount }, (_, index) =>
    items.slice(index * MAX_PAGE_LENGTH, (index + 1) * MAX_PAGE_LENGTH),
  );
}

export function appendItems<Item>(pages: Pages<Item>, items: Item[]): Pages<Item> {
  if (items.length === 0) {
    return pages;
  }
  const lastPage = pages.at(-1);
  if (lastPage === undefined || lastPage.length >= MAX_PAGE_LENGTH) {
    return [...pages, ...splitIntoPages(items)];
  }
  return [...pages.slice(0, -1), ...splitIntoPages([...lastPage, ...items])];
}

export function mapItems<Item>(pages: Pages<Item>, mapItem: (item: Item) => Item): Pages<Item> {
  return pages.map((page) => {
    const mappedPage = page.map(mapItem);
    return mappedPage.every((item, index) => item === page[index]) ? page : mappedPage;
  });
}

export function removeItems<Item extends Identified>(
  pages: Pages<Item>,
  ids: Set<string>,
): Pages<Item> {
  return pages.map((page) => {
    const remainingItems = page.filter((item) => !ids.has(item.id));
    return remainingItems.length === page.length ? page : remainingItems;
  });
}

/** Replaces the item that has the same `id`, or appends `newItem`. */
export function upsertItem<Item extends Identified>(
  pages: Pages<Item>,
  newItem: Item,
): Pages<Item> {
  const exists = pages.some((page) => page.some((item) => item.id === newItem.id));
  return exists
    ? mapItems(pages, (item) => (item.id === newItem.id ? newItem : item))
    : appendItems(pages, [newItem]);
}

/** The states from `previousPages` to `nextPages`, each one page different from the one before. */
export function listSinglePageSteps<Item>(
  previousPages: Pages<Item>,
  nextPages: Pages<Item>,
): Pages<Item>[] {
  return nextPages.flatMap((page, index) =>
    page === previousPages[index]
      ? []
      : [[...nextPages.slice(0, index + 1), ...previousPages.slice(index + 1)]],
  );
}
