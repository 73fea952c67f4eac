import { formatHex, quietFabrics, slugOf, type Fabric } from '@pressleaf/core';

const DATA_DIR_HINT = "For a supplier's fabrics, set DATA_DIR to the server's data folder.";

/** The fabrics that `--maker` leaves to choose from. */
export function fabricsBy(maker: string | undefined, fabrics: readonly Fabric[]): readonly Fabric[] {
  const theirs = maker ? fabrics.filter(fabric => slugOf(fabric.manufacturer) === slugOf(maker)) : fabrics;
  if (quietFabrics(theirs).length > 0) return theirs;
  const makers = new Set(quietFabrics(fabrics).map(fabric => fabric.manufacturer));
  const others = makers.size > 0 ? ` These have some: ${[...makers].join('; ')}.` : '';
  throw new Error(
    `${maker ? `--maker "${maker}"` : 'The catalog'} has no plain fabrics on sale.${others} ${DATA_DIR_HINT}`,
  );
}

const keyOf = (typed: string): string => typed.normalize().toLowerCase().replaceAll('’', "'").trim();

/** One `--fabric` option, as a color or layer name and a fabric's id. */
export function fabricChoiceFrom(typed: string, fabrics: readonly Fabric[]): [string, string] {
  const refusal = (cause: string): Error => new Error(`--fabric "${typed}": ${cause}`);
  const [subject = '', wanted = ''] = typed.split('=').map(part => part.normalize().toLowerCase().trim());
  const key = subject.startsWith('#') ? formatHex(subject) : subject;
  if (!key || !wanted) throw refusal('write it like "#c08a5a=Caramel" or "antler=PL-1101".');

  const named = fabrics.filter(({ id, sku, name }) => [id, sku, name].some(word => keyOf(word) === keyOf(wanted)));
  if (named.length === 0) throw refusal(`no fabric has the name, SKU or id "${wanted}". ${DATA_DIR_HINT}`);
  const [fabric, ...rivals] = named.filter(({ discontinued }) => !discontinued);
  if (!fabric) throw refusal('that fabric is discontinued. Choose another.');
  if (rivals.length > 0) {
    const choices = [fabric, ...rivals].map(({ manufacturer, sku }) => `${sku} by ${manufacturer}`);
    throw refusal(`it could be ${choices.join(' or ')}. Give its SKU, or add --maker.`);
  }
  return [key, fabric.id];
}
