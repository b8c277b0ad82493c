// Types cannot carry lengths and ranges, so the forms get them from this second generated file.
import { readFileSync, writeFileSync } from 'node:fs';

const LIMIT_KEYWORDS = ['maxLength', 'minimum', 'maximum'];

interface Schema {
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
}

function mapNonEmpty(schemas: Record<string, Schema>, convert: (schema: Schema) => object): object {
  const entries = Object.entries(schemas).map(([name, schema]) => [name, convert(schema)] as const);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field: Schema): object {
  // A nullable field has its limits in the first alternative.
  const keywords = Object.entries({ ...field, ...field.anyOf?.[0] });
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

const { components } = JSON.parse(readFileSync('server/openapi.json', 'utf8')) as {
  components: { schemas: Record<string, Schema> };
};
const limits = mapNonEmpty(components.schemas, ({ properties = {} }) =>
  mapNonEmpty(properties, getFieldLimits),
);

writeFileSync(
  'src/constants/fieldLimits.generated.ts',
  '// Generated from server/openapi.json by `npm run generate:api`.\n' +
    `export const FIELD_LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
