// Each cover is the content of a 100 × 100 SVG.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join('');
}

function drawBackground(color: string): string {
  return `<rect width="100" height="100" fill="${color}"/>`;
}

function drawWave(lineIndex: number): string {
  const points = repeatShape(105, (index) => {
    const amplitude = 9 - Math.abs(lineIndex - 3) * 0.8;
    const y = 20 + lineIndex * 5.6 + amplitude * Math.sin(index / 13 + lineIndex * 0.24 + 2.6);
    return `${index - 2},${y} `;
  });
  return `<polyline points="${points}" fill="none" stroke="#7FE3B8" stroke-width="0.7"/>`;
}

const CHIME_TOPS = [16, 24, 32, 40, 36, 24, 28];

export const COVERS = {
  sunset: `${drawBackground('#10306B')}<circle cx="62" cy="42" r="24" fill="#FFB25E"/>
    ${repeatShape(7, (index) => `<rect y="${52 + index * 7}" width="100" height="${4 + index * 0.4}" fill="#091B45"/>`)}`,

  rings: `${drawBackground('#F0E6D6')}
    ${repeatShape(5, (index) => `<circle cx="18" cy="88" r="${24 + index * 22}" fill="none" stroke="#D8402A" stroke-width="11"/>`)}`,

  waves: drawBackground('#0C2B26') + repeatShape(12, drawWave),

  volcano: `${drawBackground('#F3C332')}<circle cx="78" cy="22" r="8" fill="#FFF"/>
    <path d="M-4 100 46 22 72 64 84 48 104 82V100Z" fill="#17171C"/>`,

  dots: `${drawBackground('#2C0B3A')}
    ${repeatShape(25, (index) => {
      const [column, row] = [index % 5, Math.floor(index / 5)];
      return `<circle cx="${14 + column * 18}" cy="${14 + row * 18}" r="${1.6 + (column + row) * 0.8}" fill="#FF5FA2"/>`;
    })}`,

  chimes: `${drawBackground('#DAE4EA')}
    ${repeatShape(7, (index) => `<rect x="${11 + index * 12}" y="${CHIME_TOPS[index]}" width="7" height="40" fill="${index === 3 ? '#FF5A36' : '#15354A'}"/>`)}`,

  pulses: `${drawBackground('#15151B')}
    ${repeatShape(11, (index) => {
      const width = 0.8 + 5.2 * Math.sin((Math.PI * index) / 10) ** 2;
      return `<rect x="${15 + index * 7 - width / 2}" y="24" width="${width}" height="52" fill="#2EE0F5"/>`;
    })}`,

  moon: `${drawBackground('#5B3FD6')}<circle cx="50" cy="40" r="22" fill="#FFF3DC"/>
    <circle cx="60" cy="33" r="19" fill="#5B3FD6"/>
    ${repeatShape(6, (index) => `<circle cx="${index * 20}" cy="86" r="12" fill="#33208F"/>`)}
    ${repeatShape(5, (index) => `<circle cx="${10 + index * 20}" cy="100" r="13" fill="#1B1057"/>`)}`,
};
