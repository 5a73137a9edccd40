import type { PickedFile } from './filePicker';

export function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              size: file.size,
              appendTo: (form, field) => form.append(field, file),
              release: async () => {},
            }
          : null,
      );
    });
    input.click();
  });
}
