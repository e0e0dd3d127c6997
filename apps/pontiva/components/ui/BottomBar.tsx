import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { create } from 'zustand';
import { Row } from './Flex';

export const useBottomBars = create(() => ({ height: 0 }));

const addHeight = (more: number): void =>
  useBottomBars.setState(({ height }) => ({ height: height + more }));

/** Tabs or a page's main action. Toasts keep clear of it while it is in view. */
export function BottomBar({
  inView = true,
  ...rest
}: ComponentProps<typeof Row> & { inView?: boolean }): ReactNode {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!inView) return;
    addHeight(height);
    return () => addHeight(-height);
  }, [inView, height]);
  return (
    <Row
      {...rest}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    />
  );
}
