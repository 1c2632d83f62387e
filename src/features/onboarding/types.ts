export interface PageNavigation {
  pageIndex: number;
  pageCount: number;
  goBack: () => void;
  /** On the last page, completes first launch without changing the weight or the goal. */
  goForward: () => void;
}
