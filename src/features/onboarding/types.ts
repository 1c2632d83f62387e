/** How the user reached a page: 1 is forward, -1 is back, and 0 is the app's launch. */
export type PageDirection = -1 | 0 | 1;

export interface PageNavigation {
  pageIndex: number;
  pageCount: number;
  direction: PageDirection;
  goBack: () => void;
  /** On the last page, completes first launch without changing the weight or the goal. */
  goForward: () => void;
}
