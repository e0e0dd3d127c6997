import { lazy, Suspense, type ReactNode } from 'react';
import type { DraggableOptions } from './grasp';

// If the network fails to bring it, whatever drags can still be moved by its buttons.
const DragGesture = lazy(() =>
  import('./DragGesture').then(
    ({ DragGesture }) => ({ default: DragGesture }),
    () => ({
      default: ({ children }: DraggableOptions): ReactNode => children,
    }),
  ),
);

/** Reports drags of its children, which show at once while the gesture libraries load. */
export function Draggable(options: DraggableOptions): ReactNode {
  return (
    <Suspense fallback={options.children}>
      <DragGesture {...options} />
    </Suspense>
  );
}
