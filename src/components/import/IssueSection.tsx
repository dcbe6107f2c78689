import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormats } from '@/stores/hooks';

const PAGE_SIZE = 50;

export interface IssueGroup {
  label: string;
  icon: IconName;
  issues: readonly { line: number; text: string }[];
}

interface IssueSectionProps {
  title: string;
  footer?: string;
  groups: readonly IssueGroup[];
  /** A CSV file has lines, and a JSON file has items. */
  positionType: 'line' | 'item';
}

/** A row for each kind of issue, which opens the list of the lines that have it. */
export function IssueSection({
  title,
  footer,
  groups,
  positionType,
}: IssueSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const [selectedGroup, setSelectedGroup] = useState<IssueGroup | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const filledGroups = groups.filter(({ issues }) => issues.length > 0);
  if (filledGroups.length === 0) return null;
  const issues = selectedGroup?.issues ?? [];

  function openGroup(group: IssueGroup): void {
    setSelectedGroup(group);
    setVisibleCount(PAGE_SIZE);
    setIsOpen(true);
  }

  return (
    <Section title={title} footer={footer}>
      <RowGroup>
        {filledGroups.map((group) => (
          <ListRow
            key={group.label}
            icon={group.icon}
            label={group.label}
            value={formatNumber(group.issues.length)}
            trailingIcon="forward"
            onPress={() => openGroup(group)}
          />
        ))}
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={selectedGroup?.label ?? title}
        subtitle={title}
      >
        <RowGroup>
          {issues.slice(0, visibleCount).map(({ line, text }, index) => (
            <ListRow key={index} label={text} detail={t(`import.${positionType}`, { line })} />
          ))}
        </RowGroup>
        {issues.length > visibleCount && (
          <Button
            label={t('import.showMore')}
            variant="secondary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Sheet>
    </Section>
  );
}
