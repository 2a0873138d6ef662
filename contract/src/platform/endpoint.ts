import type { AnyObjectSchema, InferType, Schema } from 'yup';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One route, declared once. The server's validation, the app's client and the OpenAPI document read it. */
export interface Endpoint {
  method: Method;
  /** A parameter named `id` or `…Id` must be a UUID. */
  path: string;
  summary: string;
  /** Who may call it. Left out, any signed-in account may. */
  access?: 'anyone' | 'moderator';
  query?: AnyObjectSchema;
  body?: Schema;
  /** Left out, the answer is 204. */
  response?: Schema;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S extends Schema }
  ? InferType<S>
  : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S extends Schema }
  ? InferType<S>
  : undefined;
export type ResponseOf<E extends Endpoint> = E extends { response: infer S extends Schema }
  ? InferType<S>
  : void;

/** What a caller supplies. Query fields are optional, since the server fills in their defaults. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { body: Schema } ? { body: BodyOf<E> } : { body?: undefined }) & { query?: Partial<QueryOf<E>> };

export const fillPath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
