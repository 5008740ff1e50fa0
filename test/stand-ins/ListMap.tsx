export default function ListMap() {
    return null;
}
