import { useMessages } from '../../i18n/language-context';
import { useHasCycles } from '../../queries/data/export';
import { SwitchRow } from '../../ui/controls/switch-row';

/** Shown only to someone whose diary has a period marked or stamped. */
export function CyclesSwitch(props: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { transfer } = useMessages();
  if (!useHasCycles()) return null;

  return <SwitchRow title={transfer.withCycles} detail={transfer.withCyclesHint} {...props} />;
}
