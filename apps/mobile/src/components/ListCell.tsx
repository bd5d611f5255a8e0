import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref: Ref<View>;
}

/**
 * FlashList's container of one row. `onLayout` is bound to the row's index, and throws if its event arrives after the
 * list has shrunk below that index. So each event goes to the cell's current handler, and to none after unmounting.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export const ListCell = ({ ref, style, onLayout, children }: ListCellProps) => {
  const layoutHandler = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => layoutHandler.current?.(event)}>
      {children}
    </View>
  );
};
