<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.85"
        android:scaleY="1.85"
        android:translateX="54"
        android:translateY="54">
        <group android:rotation="45">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="135">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="225">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="315">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
    </group>
</vector>
