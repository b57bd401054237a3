import type {TrainingPlan} from '@sillage/domain/activities/trainingPlan';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '@/hooks/useColors';
import {getChartSegments} from './getChartSegments';

const CHART_HEIGHT = 64;
const BAR_GAP = 2;
const BARS = {
  effort: {height: CHART_HEIGHT, opacity: 1},
  easy: {height: 26, opacity: 0.35},
  recovery: {height: 14, opacity: 0.2},
};

/** Effort over time. Decorative: the plan must also be given as text. */
export function TrainingChart({plan}: {plan: TrainingPlan}): ReactElement {
  const colors = useColors();
  const [chartWidth, setChartWidth] = useState(0);

  return (
    <View aria-hidden onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {getChartSegments(plan).map(({kind, offset, width}) => (
          <Rect
            key={offset}
            x={offset * chartWidth}
            y={CHART_HEIGHT - BARS[kind].height}
            width={Math.max(width * chartWidth - BAR_GAP, (width * chartWidth) / 2)}
            height={BARS[kind].height}
            rx={3}
            fill={colors.primary}
            fillOpacity={BARS[kind].opacity}
          />
        ))}
      </Svg>
    </View>
  );
}
