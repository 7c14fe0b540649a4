/** The options that make an infinite query follow the API's `next` cursor. */
export const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }): string | undefined => page.next ?? undefined,
};
