import CardList from './CardList';
import FailedState from './FailedState';
import QueryState from './QueryState';
import Spinner from './Spinner';

/** A `CardList` of a query's `items`, paged or not, with all of its states. */
export default function QueryList({ query, empty, ...props }) {
  return (
    <CardList
      data={query.items ?? query.data?.items}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      footer={<NextPage query={query} />}
      onRefresh={query.refetch}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      {...props}
    />
  );
}

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  return query.isFetchNextPageError ? (
    <FailedState failure={query.error} onRetry={query.loadMore} />
  ) : null;
}
