import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fill, Row } from '../layout/Row';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';

/** Two fields side by side, or stacked where their labels would be cut. */
export const FieldPair = ({ children }: { children: [ReactNode, ReactNode] }) => {
  if (useIsNarrowScreen()) return <>{children}</>;
  return (
    <Row style={styles.pair}>
      <Fill>{children[0]}</Fill>
      <Fill>{children[1]}</Fill>
    </Row>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
