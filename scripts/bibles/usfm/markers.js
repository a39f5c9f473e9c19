// The markers of USFM 3 by what they do to verse text. A level (`q2`) is ignored.
const KINDS = {
  // Everything up to the closing marker is left out.
  note: 'f fe ef x ex fig rq va vp ca cat fm esb',
  // Everything up to the next paragraph or verse is left out.
  heading: `ide usfm sts rem restore h toc toca mt mte ms mr s sr r sp sd qa qd cl
    cp cd lit periph imt imte is ip ipi ipc im imi ipq imq ipr iq ib ili iot io iex
    ie`,
  title: 'd',
  line: 'q qr qc qm b li lim lh lf tr',
  paragraph: 'p m po pr cls pmo pm pmc pmr pi mi nb pc ph',
  space: 'th thr thc tc tcr tcc pb',
  // The words stay; the marker goes.
  character: `add addpn bk dc k nd ord pn png qs qac qt sig sls tl wj em bd it bdit
    no sc sup pro wg wh wa ndx lik liv litl ior iqt xt ts t`,
  // The same, but with `|attributes` that only the closing marker ends.
  word: 'w rb jmp ref',
  verse: 'v',
  chapter: 'c',
};

const KIND_BY_NAME = new Map(
  Object.entries(KINDS).flatMap(([kind, names]) =>
    names.split(/\s+/).map(name => [name, kind]),
  ),
);

export const kindOf = name => {
  if (/-[se]$/.test(name)) {
    return 'milestone';
  }
  // `\s5` is no heading but an empty divider in unfoldingWord's files.
  if (name.startsWith('z') || name === 's5') {
    return 'character';
  }
  return KIND_BY_NAME.get(name.replace(/[\d-]+$/, ''));
};

/** The book codes of USFM beyond the 66: front and back matter, deuterocanon. */
export const OTHER_BOOKS = `
  FRT INT BAK OTH CNC GLO TDX NDX XXA XXB XXC XXD XXE XXF XXG TOB JDT ESG WIS SIR
  BAR LJE S3Y SUS BEL 1MA 2MA 3MA 4MA 1ES 2ES MAN PS2 ODA PSS EZA 5EZ 6EZ DAG PS3
  2BA LBA JUB ENO 1MQ 2MQ 3MQ REP 4BA LAO`
  .trim()
  .split(/\s+/);
