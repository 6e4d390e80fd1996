import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Touchable } from '@/components/shared/Touchable';
import { type Preference, usePreference } from '@/services/preferences';
import { playSelectionHaptic } from '@/utils/feedback';

interface Props<Value> {
  icon: IconName;
  title: string;
  preference: Preference<Value>;
  options: { value: Value; label: string }[];
}

/** Shows the current value of `preference`, and opens a sheet of `options` to change it. */
export function PreferenceRow<Value extends string>({
  icon,
  title,
  preference,
  options,
}: Props<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = usePreference(preference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(value: Value): void {
    playSelectionHaptic();
    setIsSheetOpen(false);
    setSelectedValue(value);
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        subtitle={options.find((option) => option.value === selectedValue)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {options.map(({ value, label }) => (
              <Touchable
                key={value}
                role="radio"
                aria-checked={value === selectedValue}
                onPress={() => handleSelect(value)}
              >
                <ListRow
                  title={label}
                  trailing={
                    value === selectedValue && <Icon name="checkmark-circle" size={24} color="primary" />
                  }
                />
              </Touchable>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
