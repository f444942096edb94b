/** A browser downloads the file. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
  link.click();
}
