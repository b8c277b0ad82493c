/** Derives the handlers' signatures from the generated API types. */
import type { paths } from '../../src/types/api';
import type { StubRecords } from './records';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { key: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

type RequestBody<Body> = Body extends { content: infer Content }
  ? Content extends { 'application/json': infer Json }
    ? Json
    : Omit<Content[keyof Content], 'file'> & { file: File }
  : undefined;

type ResponseBody<Success> = Success extends { content: { 'application/json': infer Json } }
  ? Json
  : Success extends { content: object }
    ? Blob
    : void;

type Handler<Operation extends Route['operation']> = (request: {
  records: StubRecords;
  params: Operation['parameters']['path'];
  query: { [Name in keyof NonNullable<Operation['parameters']['query']>]?: string };
  body: RequestBody<Operation['requestBody']>;
}) => ResponseBody<Operation['responses'][keyof Operation['responses'] & (200 | 201 | 204)]>;

/** One handler for each route at or under `BasePath`, keyed like `GET /drones`. */
export type Handlers<BasePath extends string> = {
  [Entry in Route as Extract<Entry['key'], `${string} ${BasePath}${'' | `/${string}`}`>]: Handler<
    Entry['operation']
  >;
};
