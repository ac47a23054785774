import { useState } from 'react';
import { ScrollView } from 'react-native';
import { LISTED_NUTRIENTS, withShown } from '../../../core/nutrition/choices';
import { joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { useChangeChoices, useEater } from '../../../queries/food/nutrition';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { ListRow } from '../../../ui/lists/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast';

/** Names the nutrients that a day shows, and opens their switches. */
export function ShownRow() {
  const t = useMessages();
  const toast = useToast();
  const { shown } = useEater().choices;
  const changeChoices = useChangeChoices();
  const [isChoosing, setIsChoosing] = useState(false);
  const names = joinDetails(...shown.map((key) => t.nutrients[key].short));

  return (
    <>
      <ListRow
        title={t.nutrientTargets.shown}
        detail={names || t.nutrientTargets.kcalOnly}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t.nutrientTargets.shown} onClose={() => setIsChoosing(false)}>
          <ScrollView>
            {LISTED_NUTRIENTS.map((key) => (
              <SwitchRow
                key={key}
                title={t.nutrients[key].short}
                isOn={shown.includes(key)}
                onChange={(isOn) =>
                  changeChoices((choices) => withShown(choices, key, isOn)).catch(toast.failed)
                }
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
