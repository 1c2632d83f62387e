import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import type { StackScreenProps } from '../../../types/routes';
import { ItemFacts } from '../components/detail/ItemFacts';
import { ItemFooterActions } from '../components/detail/ItemFooterActions';
import { ItemHeaderActions } from '../components/detail/ItemHeaderActions';
import { ItemHeroPhoto } from '../components/detail/ItemHeroPhoto';
import { useItemDetail } from '../hooks/itemQueries';

export function ItemDetailScreen({ route }: StackScreenProps<'ItemDetail'>) {
  const query = useItemDetail(route.params.itemId);
  const item = query.data?.item;
  return (
    <Screen
      header={
        <StackHeader
          title={item?.name ?? 'Item'}
          actions={item && <ItemHeaderActions item={item} />}
        />
      }
      footer={item && <ItemFooterActions item={item} />}
    >
      <QueryContent query={query} skeletonHeights={[476, 96, 200]}>
        {detail =>
          detail && (
            <ScreenScrollView>
              <ItemHeroPhoto key={detail.item.photoPath} item={detail.item} />
              <ItemFacts {...detail} />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
