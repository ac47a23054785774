import { View } from 'react-native';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

export interface NoticeProps {
  title: string;
  body?: string;
}

export function Notice({ title, body }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="label" color="overText" bold>
        {title}
      </Text>
      {body !== undefined && <Text variant="caption">{body}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.overSoft,
  },
}));
