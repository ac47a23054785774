import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../../ui/controls/icon-button';
import { HeaderBar } from '../../ui/layout/header';
import { Row } from '../../ui/layout/layout';
import { useAndroidBack } from '../../ui/overlays/use-android-back';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';

interface StepHeaderProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  onBack: () => void;
}

export function StepHeader({ step, steps, onBack }: StepHeaderProps) {
  const t = useMessages();
  const styles = useStyles();
  useAndroidBack(onBack);

  return (
    <HeaderBar leading={<IconButton icon="back" label={t.common.back} onPress={onBack} />}>
      <Row accessible role="img" aria-label={t.profile.step(step, steps)} gap="sm">
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.mark, index < step && styles.reached]} />
        ))}
      </Row>
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 36, height: 8, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  reached: { backgroundColor: colors.accent },
}));
