export default function MapView(): null {
    return null;
}
