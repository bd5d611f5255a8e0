import { Icon, spacing, useColors } from '@tendero/ui';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

interface DraggableRowProps {
  isDisabled: boolean;
  onDrop: (rowOffset: number) => void;
}

export const DraggableRow = ({ isDisabled, onDrop, children }: PropsWithChildren<DraggableRowProps>) => {
  const colors = useColors();
  const translationY = useSharedValue(0);
  const [rowHeight, setRowHeight] = useState(Infinity);

  const dragGesture = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    // Activating at once keeps the enclosing scroll view from taking the drag.
    .minDistance(0)
    .onUpdate((event) => translationY.set(event.translationY))
    .onEnd((event, isCompleted) => {
      const rowOffset = Math.round(event.translationY / rowHeight);
      if (isCompleted && rowOffset !== 0) onDrop(rowOffset);
    })
    .onFinalize(() => translationY.set(0));

  const dragStyle = useAnimatedStyle(() => {
    const translateY = translationY.get();
    const isDragging = translateY !== 0;
    return { zIndex: isDragging ? 1 : 0, opacity: isDragging ? 0.9 : 1, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
      style={[styles.row, { backgroundColor: colors.surface }, dragStyle]}
    >
      {children}
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="drag-vertical" color="outline" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xxl },
  handle: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center', paddingHorizontal: spacing.md },
});
