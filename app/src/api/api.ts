import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Offer } from '@grocery/core/catalog/offer';
import type { Comparison } from '@grocery/core/trip/comparison';
import type { CodeRequest, Session, VerifyReply, VerifyRequest } from '@grocery/core/wire/accounts';
import type * as catalog from '@grocery/core/wire/catalog';
import type { DataExport, SyncReply, SyncRequest } from '@grocery/core/wire/shopper';
import type { z } from 'zod';
import type { CopyText } from './copy-text';
import type { CallOptions } from './request';
import type { Result } from './result';

export type Call<Input, Value> = (
  token: string,
  input: Input,
  options?: CallOptions,
) => Promise<Result<Value>>;
type BareCall<Value> = (token: string, options?: CallOptions) => Promise<Result<Value>>;

/** Without `storeIds`, a query is for all stores. */
type Query<Schema> = Partial<z.output<Schema>>;
type StoresQuery = Query<typeof catalog.storesQuerySchema>;
type Offers = z.infer<typeof catalog.offersReplySchema>;

/** The server, as the app sees it. No call throws. */
export interface Api {
  signInAnonymously: (options?: CallOptions) => Promise<Result<Session>>;
  refresh: (refreshToken: string, options?: CallOptions) => Promise<Result<Session>>;
  requestCode: Call<CodeRequest, null>;
  verifyCode: Call<VerifyRequest, VerifyReply>;
  signOut: Call<{ pushToken: string | null }, null>;
  deleteAccount: BareCall<null>;
  exportData: BareCall<DataExport>;

  sync: Call<SyncRequest, SyncReply>;

  stores: BareCall<z.infer<typeof catalog.storesReplySchema>>;
  storeCopy: Call<string, CopyText>;
  offers: Call<Query<typeof catalog.offersQuerySchema>, z.infer<typeof catalog.offersPageSchema>>;
  themes: Call<StoresQuery, z.infer<typeof catalog.themesReplySchema>>;
  offer: Call<string, Offer>;
  history: Call<string, z.infer<typeof catalog.historyReplySchema>>;
  search: Call<Query<typeof catalog.searchQuerySchema> & { q: string }, Offers>;
  compare: Call<catalog.CompareRequest, Comparison>;
  candidates: Call<catalog.CandidatesRequest, z.infer<typeof catalog.candidatesReplySchema>>;
  flyers: Call<StoresQuery, z.infer<typeof catalog.flyersReplySchema>>;
  flyer: Call<string, Flyer>;
  flyerOffers: Call<string, Offers>;

  /** Where to load a picture from. Stored addresses stay relative, so the server can move. */
  pictureUrl: (address: string) => string;
}
