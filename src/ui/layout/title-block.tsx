import { View } from 'react-native';
import { Text } from '../text/text';
import { BAR_TEXT } from './large-text';

interface TitleBlockProps {
  title: string;
  subtitle?: string | null;
  centered?: boolean;
}

export function TitleBlock({ title, subtitle, centered }: TitleBlockProps) {
  return (
    <View>
      <Text {...BAR_TEXT} role="heading" variant="title" centered={centered} numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text {...BAR_TEXT} variant="caption" color="muted" centered={centered}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
