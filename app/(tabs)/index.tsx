export { Home as default } from "@/lib/components/home/home";
