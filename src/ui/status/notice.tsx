import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { useAnnouncement } from './use-announcement';

export interface NoticeProps {
  title: string;
  body?: string;
}

export function Notice({ title, body, children }: PropsWithChildren<NoticeProps>) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="label" color="overText" bold>
        {title}
      </Text>
      {body !== undefined && <Text variant="caption">{body}</Text>}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.overSoft,
  },
}));
