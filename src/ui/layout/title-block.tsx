import { View } from 'react-native';
import { Caption, Heading } from '../text/text';
import { BAR_TEXT } from './large-text';

interface TitleBlockProps {
  title: string;
  subtitle?: string | null;
  centered?: boolean;
}

export function TitleBlock({ title, subtitle, centered }: TitleBlockProps) {
  return (
    <View>
      <Heading {...BAR_TEXT} variant="title" centered={centered} numberOfLines={3}>
        {title}
      </Heading>
      {subtitle ? (
        <Caption {...BAR_TEXT} centered={centered}>
          {subtitle}
        </Caption>
      ) : null}
    </View>
  );
}
