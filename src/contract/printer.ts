import type { ComponentType } from 'react';

/** In points, 72 to the inch. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export interface PageViewProps {
  html: string;
  /** The page's own width in CSS pixels. The view scales it to fit. */
  width: number;
  label: string;
  onFail(): void;
}

/** Shows and prints a self-contained HTML page. */
export interface Printer {
  toPdf(html: string, paper: Paper): Promise<Uint8Array>;
  PageView: ComponentType<PageViewProps>;
}
