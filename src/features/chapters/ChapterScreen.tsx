import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Mascot } from '@/components/Mascot';
import { ProgressRing } from '@/components/ProgressRing';
import { RubyText } from '@/components/RubyText';
import { Screen, ScreenBody } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { TopBar } from '@/components/TopBar';
import { filterByChapter, getChapter, ITEMS, TERMS } from '@/content/catalog';
import type { ItemType } from '@/domain/items';
import { calculateCompletion, collectCompletedIds } from '@/domain/statistics';
import { TermRow } from '@/features/terms/TermRow';
import { useChapterTitle } from '@/hooks/use-chapter-title';
import { useDocument } from '@/hooks/use-document';
import { useHasLargeText } from '@/hooks/use-layout-size';

import { StudyModeCard } from './StudyModeCard';

const ITEM_TYPES: readonly ItemType[] = ['term', 'mc', 'tf'];

export function ChapterScreen({ route }: StaticScreenProps<{ chapterId: number }>) {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const title = useChapterTitle(chapterId);
  const hasLargeText = useHasLargeText();
  const progress = useDocument('progress');
  const items = filterByChapter(ITEMS, chapterId);
  const completedIds = collectCompletedIds(items, progress);
  const learnedTerms = TERMS.filter(({ id }) => completedIds.has(id));

  return (
    <Screen padsBottomInset>
      <TopBar />
      <ScreenBody>
        <Row gap="lg">
          {!hasLargeText && (
            <ProgressRing chapterId={chapterId} completion={calculateCompletion(items, completedIds)} size={84} />
          )}
          <Column fill>
            <AppText variant="label" tone="muted">
              {t('chapter.number', { number: chapterId })}
            </AppText>
            <AppText role="heading" variant={title.length > 20 ? 'heading' : 'title'}>
              {title}
            </AppText>
            <RubyText text={getChapter(chapterId).title} variant="choice" />
          </Column>
        </Row>
        {ITEM_TYPES.map((itemType) => (
          <StudyModeCard
            key={itemType}
            chapterId={chapterId}
            itemType={itemType}
            completion={calculateCompletion(
              items.filter(({ type }) => type === itemType),
              completedIds,
            )}
          />
        ))}
        <Heading title={t('chapter.learnedTerms')} />
        {learnedTerms.length > 0 ? (
          <ListCard>
            {learnedTerms.map((term) => (
              <TermRow key={term.id} term={term} />
            ))}
          </ListCard>
        ) : (
          <Card>
            <Column centered gap="sm">
              <Mascot pose="thinking" size={88} />
              <AppText variant="small" tone="muted" centered>
                {t('chapter.noTerms')}
              </AppText>
            </Column>
          </Card>
        )}
      </ScreenBody>
    </Screen>
  );
}
