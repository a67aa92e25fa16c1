/** `icon` is a constant from ionicons/icons: an SVG behind a data URL's prefix. Inlined, it takes the text's colour. */
export function Icon({ icon }: { icon: string }) {
  return (
    <span className="icon" aria-hidden dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<')) }} />
  );
}
