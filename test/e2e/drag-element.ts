/** Presses the center of `element`, moves the pointer by `[deltaX, deltaY]`, and releases it. */
export async function dragElement(page, element, [deltaX, deltaY]) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await page.mouse.up();
}
