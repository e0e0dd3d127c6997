import { lazy, Suspense, type ReactNode } from 'react';
import type { DraggableOptions } from './grasp';

const DragGesture = lazy(() => import('./DragGesture'));

/** Reports drags of its children, which show at once while the gesture libraries load. */
export function Draggable(options: DraggableOptions): ReactNode {
  return (
    <Suspense fallback={options.children}>
      <DragGesture {...options} />
    </Suspense>
  );
}
