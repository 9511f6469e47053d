const UNBRACKETED = { lower: '', upper: '', variableChosen: true };

export const SOLVER_EXAMPLES = [
  { label: 'Square root', fields: { ...UNBRACKETED, equation: 'x^2 - 2 = 0', variable: 'x', guess: '1' } },
  {
    label: 'Loan rate',
    fields: { ...UNBRACKETED, equation: '18000r/(1 - (1 + r)^-60) = 350', variable: 'r', guess: '0.01' },
  },
  {
    label: 'Diode',
    fields: {
      ...UNBRACKETED,
      equation: '1e-12 exp(V/0.026) = (5 - V)/470',
      variable: 'V',
      guess: '0.6',
      lower: '0.4',
      upper: '0.62',
    },
  },
  {
    label: 'Photon',
    fields: { ...UNBRACKETED, equation: 'const.h*const.c/L = 2*const.e', variable: 'L', guess: '5e-7' },
  },
];

export const INTEGRAL_EXAMPLES = [
  { label: 'Semicircle', fields: { integrand: 'sqrt(1 - x^2)', lower: '-1', upper: '1' } },
  { label: 'Bell curve', fields: { integrand: 'exp(-x^2)', lower: '-inf', upper: 'inf' } },
  { label: 'Sine', fields: { integrand: 'sin(x)', lower: '0', upper: 'π' } },
  { label: 'Black body', fields: { integrand: 'x^3/(exp(x) - 1)', lower: '0', upper: 'inf' } },
];

export const SERIES_EXAMPLES = [
  { label: 'Inverse squares', fields: { operation: 'sum', term: '1/k^2', start: '1', end: 'inf' } },
  { label: 'Leibniz', fields: { operation: 'sum', term: '4(-1)^k/(2k + 1)', start: '0', end: 'inf' } },
  { label: 'Harmonic', fields: { operation: 'sum', term: '1/k', start: '1', end: 'inf' } },
  { label: 'No shared birthday', fields: { operation: 'product', term: '1 - k/365', start: '0', end: '29' } },
] as const;
