import {type PagingProps} from '../../components/PagedList';

interface InfiniteQuery {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
}

export function getPagingProps(query: InfiniteQuery): PagingProps {
    return {
        onLoadMore: query.hasNextPage ? query.fetchNextPage : undefined,
        isLoadingMore: query.isFetchingNextPage,
        hasLoadMoreFailed: query.isFetchNextPageError,
    };
}
