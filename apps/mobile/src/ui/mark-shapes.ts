/** The product's mark on a 100-unit square: a corrugated bin, three rings full. The icons are drawn from it too. */
export const MARK_SHAPES = [
  { d: 'M45 6h10v5l35 23H10l35-23z', fill: '#E9EDEF' },
  { d: 'M15 38h70v8H15zM15 50h70v8H15z', fill: '#8795A0' },
  { d: 'M15 62h70v8H15zM15 74h70v8H15zM15 86h70v8H15z', fill: '#E3A716' },
];
