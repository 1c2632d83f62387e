export function getGarmentPath(garmentName: string): string {
  return `dev/sampleData/garments/${garmentName}.jpg`;
}
