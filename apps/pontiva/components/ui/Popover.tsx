import { useImperativeHandle, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { corner, gutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { themedStyles, useIsWide } from '@/lib/theme';
import type { FieldRef } from './FieldFrame';
import { Layer } from './Layer';
import { SheetFrame } from './SheetFrame';

/** Spread these on the button that opens it. */
export interface Opener {
  ref: RefObject<View | null>;
  onPress: () => void;
  'aria-expanded': boolean;
}

interface PopoverOptions {
  title: string;
  opener: (opener: Opener) => ReactNode;
  children: (close: () => void) => ReactNode;
  ref?: FieldRef;
}

const [narrowest, tallest] = [280, 400];

const useStyles = themedStyles((palette) => ({
  panel: {
    position: 'absolute',
    paddingTop: 8,
    backgroundColor: palette.card,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: `0 8px 28px ${palette.shadow}`,
  },
}));

/** A panel under its button on wide screens, and a bottom sheet on phones. */
export function Popover({ title, opener, children, ref }: PopoverOptions): ReactNode {
  const button = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => button.current?.focus() }));
  const wide = useIsWide();
  const [open, setOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();

  const close = (): void => setOpen(false);
  function onPress(): void {
    setAnchor(undefined);
    button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    setOpen(true);
  }

  return (
    <>
      {opener({ ref: button, onPress, 'aria-expanded': open })}
      {open && !wide && (
        <SheetFrame title={title} onClose={close} scrolls={false}>
          {children(close)}
        </SheetFrame>
      )}
      {open && wide && anchor && (
        <Layer label={title} onClose={close}>
          <Anchored to={anchor}>{children(close)}</Anchored>
        </Layer>
      )}
    </>
  );
}

function Anchored({ to, children }: { to: LayoutRectangle; children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const width = Math.max(to.width, narrowest * useTextScale());
  const left = to.x + width + gutter > window.width ? to.x + to.width - width : to.x;
  const [above, below] = [to.y - gutter, window.height - to.y - to.height - gutter];
  const place =
    below >= Math.min(tallest, above)
      ? { top: to.y + to.height + 4, maxHeight: below }
      : { bottom: window.height - to.y + 4, maxHeight: above };
  return <View style={[useStyles().panel, { left, width }, place]}>{children}</View>;
}
