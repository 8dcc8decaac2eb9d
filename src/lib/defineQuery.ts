import {
  type DataTag,
  type QueryKey,
  queryOptions,
  type UnusedSkipTokenOptions,
} from '@tanstack/react-query';

type Options<Data> = UnusedSkipTokenOptions<Data, Error, Data, QueryKey>;

/** Query options whose key carries the data type, for `getQueryData` and `updateQuery`. */
export type QueryDefinition<Data> = Options<Data> & { queryKey: DataTag<QueryKey, Data, Error> };

export function defineQuery<Data>(options: Options<Data>): QueryDefinition<Data> {
  return queryOptions(options);
}
