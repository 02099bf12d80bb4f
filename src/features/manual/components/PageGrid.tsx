import { useEffect, useState } from 'react';

import { TileGrid } from '@/components/TileGrid';
import type { ManualPage } from '@/domain/manual';

import { usePageTitle } from '../hooks/usePageTitle';
import { PictureTile } from './PictureTile';

export const PART_COLUMN_COUNT = 3;
const ILLUSTRATION_COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 2;

type Props = { pages: readonly ManualPage[]; onOpenPage: (page: ManualPage) => void };

/** Mounts one row at a time, because each tile rasterizes its picture on the JavaScript thread. */
export function PageGrid({ pages, onOpenPage }: Props) {
  const getPageTitle = usePageTitle();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const columnCount = pages[0]?.type === 'part' ? PART_COLUMN_COUNT : ILLUSTRATION_COLUMN_COUNT;
  const mountedPages = pages.slice(0, rowCount * columnCount);
  const isComplete = mountedPages.length === pages.length;

  useEffect(() => {
    if (!isComplete) {
      const timeoutId = setTimeout(() => setRowCount(rowCount + 1), 0);
      return () => clearTimeout(timeoutId);
    }
  }, [isComplete, rowCount]);

  return (
    <TileGrid columnCount={columnCount}>
      {mountedPages.map((page) => (
        <PictureTile
          key={page.id}
          page={page}
          title={getPageTitle(page)}
          onPress={() => onOpenPage(page)}
        />
      ))}
    </TileGrid>
  );
}
