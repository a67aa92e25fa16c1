export function Brand() {
  return (
    <p className="brand">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={32} height={32} />
      Back office
    </p>
  );
}
