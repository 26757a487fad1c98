import { GEN, GENERATOR_COUNT } from './generators';
import { overridden } from './modulators';
import type { Modulator } from './types';

/** A chunk of fixed-size records, whose last only marks the end. */
export class Table {
  readonly count: number;

  constructor(
    readonly view: DataView,
    private readonly recordSize: number,
  ) {
    this.count = Math.floor(view.byteLength / recordSize) - 1;
  }

  at(record: number, field: number): number {
    return record * this.recordSize + field;
  }

  word(record: number, field: number): number {
    return this.view.getUint16(this.at(record, field), true);
  }

  signed(record: number, field: number): number {
    return this.view.getInt16(this.at(record, field), true);
  }

  /** The records of `target` that belong to this one: up to where the next record's begin. */
  span(record: number, field: number, target: Table): number[] {
    if (record >= this.count) return [];
    const first = this.word(record, field);
    const end = Math.min(this.word(record + 1, field), target.count + 1);
    return Array.from({ length: Math.max(0, end - first) }, (_, i) => first + i);
  }
}

/** Presets and instruments are laid out alike. */
export interface ZoneTables {
  headers: Table;
  /** Where a header keeps the index of its first zone. */
  zoneField: number;
  zones: Table;
  generators: Table;
  modulators: Table;
  /** The generator that names what a zone plays. */
  link: typeof GEN.instrument | typeof GEN.sample;
}

export interface Zone {
  link: number;
  generators: Map<number, number>;
  modulators: Modulator[];
}

/** One preset's or instrument's zones, each with the global zone's settings filled in. */
export function zonesOf(tables: ZoneTables, header: number): Zone[] {
  const { headers, zoneField, zones, generators, modulators } = tables;
  let shared = { generators: new Map<number, number>(), modulators: [] as Modulator[] };
  return headers.span(header, zoneField, zones).flatMap((zone, position) => {
    const values = new Map(shared.generators);
    for (const record of zones.span(zone, 0, generators)) {
      const generator = generators.word(record, 0);
      if (generator < GENERATOR_COUNT) values.set(generator, generators.signed(record, 2));
    }
    const own = zones.span(zone, 2, modulators).map(record => readModulator(modulators, record));
    const settings = { generators: values, modulators: overridden(shared.modulators, own) };
    const link = values.get(tables.link);
    if (link !== undefined) return { link: link & 0xffff, ...settings };
    if (position === 0) shared = settings;
    return [];
  });
}

function readModulator(table: Table, record: number): Modulator {
  return {
    source: table.word(record, 0),
    target: table.word(record, 2),
    amount: table.signed(record, 4),
    amountSource: table.word(record, 6),
    transform: table.word(record, 8),
  };
}
