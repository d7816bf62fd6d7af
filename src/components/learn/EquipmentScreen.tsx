import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEARN_STRINGS, LEARN_TOPIC_STRINGS } from '@/constants/strings/learn';
import { useEquipmentItems } from '@/hooks/queries/useEquipment';

import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EquipmentRow } from './EquipmentRow';
import { TopicCard } from './TopicCard';

export function EquipmentScreen(): ReactElement {
  const items = useEquipmentItems();
  const { title, introduction } = LEARN_TOPIC_STRINGS.equipment;
  const header = <BackHeader title={LEARN_STRINGS.equipmentHeader} />;
  if (!items) return <Screen header={header} />;

  const categories = [...new Set(items.map((item) => item.category))];
  const essentialCount = items.filter((item) => item.isEssential).length;
  return (
    <Screen header={header}>
      {/* Focusable, so that a hardware keyboard can scroll content that has no control. */}
      <ScrollContent tabIndex={0}>
        <TopicCard
          topic="equipment"
          overline={LEARN_STRINGS.equipmentCount(essentialCount, items.length - essentialCount)}
          title={title}
          description={introduction}
        />
        {categories.map((category) => (
          <View key={category}>
            <SectionHeader title={category} />
            <RowGroup>
              {items
                .filter((item) => item.category === category)
                .map((item) => (
                  <EquipmentRow key={item.id} item={item} />
                ))}
            </RowGroup>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}
