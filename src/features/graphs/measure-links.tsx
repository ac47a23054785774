import { useNavigation } from '@react-navigation/native';
import type { MeasureId } from '../../core/measures/measure';
import { useMessages } from '../../i18n/language-context';
import { measureName } from '../../i18n/measure-text';
import { useSetup } from '../../queries/setup';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/layout';

/** The way to the page of each measure that is on. */
export function MeasureLinks({ onLeave }: { onLeave: () => void }) {
  const t = useMessages();
  const navigation = useNavigation();
  const followed = useSetup().measures.filter(({ isOn }) => isOn);
  if (followed.length === 0) return null;

  function open(id: MeasureId) {
    onLeave();
    navigation.navigate('MeasureGraph', { id });
  }

  return (
    <Row wrap gap="xs">
      {followed.map((measure) => (
        <Chip
          key={measure.id}
          icon="graphs"
          label={measureName(measure, t)}
          onPress={() => open(measure.id)}
        />
      ))}
    </Row>
  );
}
