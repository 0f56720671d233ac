/** Downloads the file that a phone would pass to the share sheet. */
export async function shareFile({ fileName, content, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
