import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { SecondaryText } from '../content/Text';
import { spacing } from '../theme/dimensions';

export const SectionHeader = ({ title, detail }: { title: string; detail?: number }) => (
  <Row isSpread style={styles.header}>
    <SecondaryText role="heading" weight="semibold">
      {title}
    </SecondaryText>
    {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
  </Row>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
