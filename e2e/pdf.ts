import { extractText } from 'unpdf';

/** Prints a document to a real PDF, and gives the text of each page. */
export const pdfPages = async (page, html) => {
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((each) => each.replace(/\s+/g, ' '));
};
