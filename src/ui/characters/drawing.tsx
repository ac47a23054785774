import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CANVAS, type Shape } from './art/shapes';

/** One layer of a character. It fills its parent. */
export function Drawing({ shapes }: { shapes: readonly Shape[] }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS} ${CANVAS}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={StyleSheet.absoluteFill}
    >
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}
