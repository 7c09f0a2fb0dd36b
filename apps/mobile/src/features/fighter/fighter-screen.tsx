import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { ArticleCard } from '../../components/article-card';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useToast } from '../../hooks/use-toast';
import { useFighterArticles } from '../../queries/articles';
import { useFavourite } from '../../queries/favourites';
import { useFighter, useFighterBouts } from '../../queries/fighters';
import { Content, IconButton, Section } from '../../ui';
import { BoutHistory } from './bout-history';
import { FighterFacts } from './fighter-facts';
import { FighterHeader } from './fighter-header';
import { WinsByMethod } from './wins-by-method';

export function FighterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fighterQuery = useFighter(id);
  const boutsQuery = useFighterBouts(id);
  // A hidden report that is linked to one corner only would name the winner by being here.
  const articles = (useFighterArticles(id).data ?? []).filter((article) => !article.isHidden);
  return (
    <Screen
      title={fighterQuery.data?.name ?? 'Fighter'}
      width="narrow"
      isHeaderFloating
      actions={fighterQuery.data && <FavouriteButton fighterId={fighterQuery.data.id} />}
    >
      <QueryView query={fighterQuery} width="narrow" skeletonHeights={[320, 56, 64, 64]}>
        {(fighter) => (
          <ScreenScrollView>
            <FighterHeader fighter={fighter} />
            <Content width="narrow" gap="lg">
              <FighterFacts fighter={fighter} />
              <WinsByMethod fighter={fighter} />
            </Content>
            <BoutHistory fighterId={fighter.id} query={boutsQuery} />
            {articles.length > 0 && (
              <Content width="narrow">
                <Section title="In the news">
                  {articles.map((article) => (
                    <ArticleCard key={article.id} article={article} />
                  ))}
                </Section>
              </Content>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function FavouriteButton({ fighterId }: { fighterId: string }): ReactNode {
  const showToast = useToast();
  const { isFavourite, toggleFavourite } = useFavourite(fighterId, showToast);
  return (
    <IconButton
      icon={Star}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color="gold"
      isFilled={isFavourite}
      hasBackdrop
      onPress={toggleFavourite}
    />
  );
}
