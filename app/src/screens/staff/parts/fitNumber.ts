/** Of the font's size: a bold digit's width with a little air, and a line's height. */
const DIGIT_WIDTH = 0.6;
const LEADING = 1.1;

/** The style that makes these digits as large as this room allows. */
export function fitNumber(
  digits: string,
  room: {width: number; height: number},
) {
  const fontSize = Math.floor(
    Math.min(room.height / LEADING, room.width / digits.length / DIGIT_WIDTH),
  );
  return {fontSize, lineHeight: fontSize * LEADING};
}
